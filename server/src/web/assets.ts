import express, {type Router} from 'express';
import {resolvePackagePath} from '../paths.ts';

export function createAssetRouter(): Router {
  const fontDirectory = resolvePackagePath('node_modules/@fontsource/poppins/files');
  return express
    .Router()
    .use('/fonts', express.static(fontDirectory, {maxAge: '1y', immutable: true}))
    .use(express.static(resolvePackagePath('web/static'), {maxAge: '1h'}));
}
