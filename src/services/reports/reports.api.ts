import {generatedApi} from '../generated/api';

export const {useCreateReportMutation} = generatedApi;
