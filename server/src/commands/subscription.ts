import {runSubscriptionCommand} from '../modules/subscriptions/command.ts';
import {runCommand} from './runCommand.ts';

await runCommand(runSubscriptionCommand);
