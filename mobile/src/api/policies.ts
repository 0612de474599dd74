import { getLanguage } from '../locales';
import { buildApiUrl } from './client';

export function buildPolicyUrl(page: 'privacy' | 'terms' | 'support'): string {
  return buildApiUrl(`/policies/${page}?locale=${getLanguage()}`);
}
