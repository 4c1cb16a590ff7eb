title: {fr: Abacha, en: Abacha}
aliases: [African salad, abacha ncha, abacha na ugba]
summary:
  fr: Filaments de manioc dans une émulsion d’huile rouge, offerts aux visiteurs l’après-midi en pays igbo.
  en: Cassava shreds in a palm oil emulsion, offered to afternoon visitors in Igboland.
type: main
meals: [lunch]
servings: 4
minutes: 60
advance:
  hours: 12
  fr: Pelez le manioc, ôtez sa fibre centrale et faites-le bouillir 25 min. Jetez l’eau, râpez-le en longs filaments et laissez-les tremper dans de l’eau froide, au réfrigérateur.
  en: Peel and core the cassava and boil it for 25 min. Discard the water, grate it into long shreds and leave them to soak in cold water in the fridge.
art: {vessel: calabash, plating: crown, base: noodles gold, toppings: [smoked_fish, onion purple, aubergine light_green], finish: herbs}
ingredients:
  - 800 g cassava | doux | sweet
  - 80 g ugba
  - 5 tbsp palm_oil
  - 0.5 tsp potash
  - 2 calabash_nutmeg | grillé et moulu | toasted and ground
  - 2 tbsp ground_crayfish
  - 1 scotch_bonnet | pilé | pounded
  - 150 g smoked_fish | sans arêtes | boned
  - 2 african_aubergine
  - 1 red_onion
  - salt
steps:
  - fr: Lavez les filaments de manioc à plusieurs eaux, jusqu’à ce qu’ils ne collent plus. Ébouillantez-les avec l’ugba et laissez-les s’égoutter 25 min.
    en: Wash the cassava shreds in several waters, until no longer sticky. Scald them with the ugba and leave to drain for 25 min.
  - fr: Dissolvez la potasse dans un peu d’eau tiède et versez le liquide clair dans l’huile de palme en tournant, jusqu’à obtenir une crème jaune et épaisse.
    en: Dissolve the potash in a little warm water and stir the clear liquid into the palm oil, to a thick yellow paste.
  - fr: Ajoutez le pèbè, la poudre de crevettes, le piment et du sel, puis enrobez-en le manioc et l’ugba.
    en: Add the calabash nutmeg, ground crayfish, Scotch bonnet and salt, then coat the cassava and ugba in it.
  - fr: Réchauffez le poisson fumé 5 min à la poêle et posez-le dessus, avec l’oignon en anneaux et les aubergines africaines en lamelles.
    en: Heat the smoked fish in a pan for 5 min and set it on top, with the onion in rings and the African aubergines in slivers.
