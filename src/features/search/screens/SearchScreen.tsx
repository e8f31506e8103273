import {SearchView} from '../components/SearchView';

export function SearchScreen() {
  return <SearchView />;
}
