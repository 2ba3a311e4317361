import {useSearchStore, type SearchFilters} from '../../../store/searchStore';
import {useDebouncedValue} from '../useDebouncedValue';

/** The search filters, with `text` trimmed and updated once typing pauses. */
export function useDebouncedFilters(): SearchFilters {
  const filters = useSearchStore();
  const text = filters.text.trim();
  const debouncedText = useDebouncedValue(text);
  return {...filters, text: text === '' ? '' : debouncedText};
}
