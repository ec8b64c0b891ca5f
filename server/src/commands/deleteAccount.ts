import {runDeleteAccountCommand} from '../modules/operator/deleteAccountCommand.ts';
import {runCommand} from './runCommand.ts';

await runCommand(runDeleteAccountCommand);
