import {runDeleteAccountCommand} from '../modules/accounts/command.ts';
import {runCommand} from './runCommand.ts';

await runCommand(runDeleteAccountCommand);
