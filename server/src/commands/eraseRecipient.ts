import {runEraseRecipientCommand} from '../modules/operator/eraseRecipientCommand.ts';
import {runCommand} from './runCommand.ts';

await runCommand(runEraseRecipientCommand);
