export { searchSpecies, type SpeciesSearchResult } from './search';
