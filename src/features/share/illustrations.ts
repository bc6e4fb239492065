import brig from '../../../assets/illustrations/brig.png';
import champagne from '../../../assets/illustrations/champagne.png';
import cocktail from '../../../assets/illustrations/cocktail.png';
import cutter from '../../../assets/illustrations/cutter.png';
import decanter from '../../../assets/illustrations/decanter.png';
import island from '../../../assets/illustrations/island.png';
import karsts from '../../../assets/illustrations/karsts.png';
import lighthouse from '../../../assets/illustrations/lighthouse.png';
import martini from '../../../assets/illustrations/martini.png';
import nautilus from '../../../assets/illustrations/nautilus.png';
import octopus from '../../../assets/illustrations/octopus.png';
import schooner from '../../../assets/illustrations/schooner.png';
import seahorse from '../../../assets/illustrations/seahorse.png';
import ship from '../../../assets/illustrations/ship.png';
import whale from '../../../assets/illustrations/whale.png';
import windmill from '../../../assets/illustrations/windmill.png';

export type CardIllustration = { id: string; name: string; setName: string; asset: number };

export const NO_ILLUSTRATION_ID = 'none';

export const ILLUSTRATIONS: readonly CardIllustration[] = [
  { id: 'octopus', name: 'Octopus', setName: 'Creatures', asset: octopus },
  { id: 'nautilus', name: 'Nautilus', setName: 'Creatures', asset: nautilus },
  { id: 'seahorse', name: 'Seahorse', setName: 'Creatures', asset: seahorse },
  { id: 'whale', name: 'Whale', setName: 'Creatures', asset: whale },
  { id: 'ship', name: 'Full-rigged ship', setName: 'Ships', asset: ship },
  { id: 'schooner', name: 'Schooner', setName: 'Ships', asset: schooner },
  { id: 'cutter', name: 'Cutter', setName: 'Ships', asset: cutter },
  { id: 'brig', name: 'Brig', setName: 'Ships', asset: brig },
  { id: 'island', name: 'Palm island', setName: 'Expedition', asset: island },
  { id: 'windmill', name: 'Windmill', setName: 'Expedition', asset: windmill },
  { id: 'lighthouse', name: 'Lighthouse', setName: 'Expedition', asset: lighthouse },
  { id: 'karsts', name: 'Limestone karsts', setName: 'Expedition', asset: karsts },
  { id: 'cocktail', name: 'Cocktail and shaker', setName: 'Cocktails', asset: cocktail },
  { id: 'martini', name: 'Martini', setName: 'Cocktails', asset: martini },
  { id: 'champagne', name: 'Champagne', setName: 'Cocktails', asset: champagne },
  { id: 'decanter', name: 'Decanter', setName: 'Cocktails', asset: decanter },
];
