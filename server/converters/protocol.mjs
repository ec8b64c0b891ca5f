// A converter takes its options as one JSON argument. It prints its result as one line of JSON,
// which is `{refusal}` for a file that the server refuses with an explanation.
export const options = JSON.parse(process.argv[2]);

export function printResult(result) {
  console.log(JSON.stringify(result));
}

export function exitWithRefusal(refusal) {
  printResult({refusal});
  process.exit(0);
}
