title: {fr: Ikokore, en: Ikokore}
aliases: [ifokore, water yam pottage]
summary:
  fr: Quenelles d’igname ailée râpée dans une sauce au poisson fumé, le plat de famille des Ijebu.
  en: Dumplings of grated water yam in a smoked fish sauce, the family dish of the Ijebu.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
keeps: 2
art: {vessel: bowl, plating: pool, sauce: chunky rust orange, toppings: [fritter tan, smoked_fish]}
ingredients:
  - 1.1 kg water_yam
  - 200 g smoked_fish | effeuillé, sans arêtes | flaked, bones removed
  - 2 red_pepper
  - 1 scotch_bonnet optional
  - 2 tbsp ground_crayfish
  - 1 tsp ogiri
  - 3 tbsp palm_oil
  - 800 ml water
  - 1 tsp salt
steps:
  - fr: Pelez l’igname ailée, mains gantées, et passez-la sur la face la plus fine de la râpe. Salez et battez cette pâte.
    en: Peel the water yam with gloved hands and rub it over the finest side of the grater. Season and beat the paste.
  - fr: Mixez les poivrons et le piment. Faites-les bouillir 10 min avec l’eau, l’huile de palme, l’ogiri, la poudre de crevettes et le poisson fumé.
    en: Blend the red peppers and Scotch bonnet. Boil them for 10 min with the water, palm oil, ogiri, ground crayfish and smoked fish.
  - fr: Baissez le feu et laissez tomber l’igname ailée râpée dans la sauce en morceaux de tailles inégales. Laissez cuire à couvert 15 min sans y toucher.
    en: Lower the heat and drop the paste into the sauce in lumps of uneven size. Cover and leave alone for 15 min.
  - fr: Remuez doucement et cuisez encore 8 min ; les petits morceaux fondent et lient, les gros sont fermes à cœur.
    en: Stir gently and cook for 8 min more; the small lumps melt and thicken, the big ones are firm right through.
