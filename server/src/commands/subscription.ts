import {runSubscriptionCommand} from '../modules/operator/subscriptionCommand.ts';
import {runCommand} from './runCommand.ts';

await runCommand(runSubscriptionCommand);
