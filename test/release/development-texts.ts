import { SAMPLE_PASSWORD } from '../../dev/sample-accounts';

const DEVELOPMENT_TEXTS = [
  SAMPLE_PASSWORD,
  'calebasse.test',
  'demo-calebasse',
  'demo-api-key',
  'Stand-in, no speech',
  'maildev',
];

export const findDevelopmentTexts = (code: string) =>
  DEVELOPMENT_TEXTS.filter((text) => code.includes(text));
