const DFO_RECREATIONAL_FISHING_URL = 'https://www.pac.dfo-mpo.gc.ca/fm-gp/rec';

export const links = {
  buyLicence: `${DFO_RECREATIONAL_FISHING_URL}/licence-permis/index-eng.html`,
  surveyProgram: `${DFO_RECREATIONAL_FISHING_URL}/irec-iarc/index-eng.html`,
  regulations: `${DFO_RECREATIONAL_FISHING_URL}/index-eng.html`,
  shellfishStatus: 'https://www.dfo-mpo.gc.ca/shellfish-mollusques/cssp-map-eng.htm',
  marineForecasts: 'https://weather.gc.ca/marine/index_e.html',
  openMeteo: 'https://open-meteo.com/',
  openGovernmentLicence: 'https://open.canada.ca/en/open-government-licence-canada',
  openStreetMapLicence: 'https://www.openstreetmap.org/copyright',
  environmentCanadaPolicy: 'https://eccc-msc.github.io/open-data/en/usage-policy/',
  openMeteoLicence: 'https://open-meteo.com/en/terms',
  openFontLicence: 'https://openfontlicense.org',
  apacheLicence: 'https://www.apache.org/licenses/LICENSE-2.0',
} as const;
