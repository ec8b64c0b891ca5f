import {runModerationCommand} from '../modules/operator/moderationCommand.ts';
import {runCommand} from './runCommand.ts';

await runCommand(runModerationCommand);
