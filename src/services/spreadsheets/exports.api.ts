import {generatedApi, type CsvFile, type ExportTeamStatsApiArg} from '../generated/api';
import type {AppThunk} from '../state';

export type CsvRequest = AppThunk<Promise<CsvFile>>;

const {exportLibrary, exportTeamStats} = generatedApi.endpoints;
const uncachedOptions = {forceRefetch: true, subscribe: false};

export function fetchLibraryCsv(): CsvRequest {
  return dispatch => dispatch(exportLibrary.initiate(undefined, uncachedOptions)).unwrap();
}

export function fetchTeamStatsCsv(query: ExportTeamStatsApiArg): CsvRequest {
  return dispatch => dispatch(exportTeamStats.initiate(query, uncachedOptions)).unwrap();
}
