import {useDebounce} from 'use-debounce';
import {SEARCH_DEBOUNCE_MS} from '../../../constants/timing';
import {useSearchStore, type SearchFilters} from '../../../store/searchStore';

/** The search filters, with `text` trimmed and updated once typing pauses. */
export function useDebouncedFilters(): SearchFilters {
  const filters = useSearchStore();
  const text = filters.text.trim();
  const [debouncedText] = useDebounce(text, SEARCH_DEBOUNCE_MS);
  return {...filters, text: text === '' ? '' : debouncedText};
}
