title: {fr: Abacha, en: Abacha}
aliases: [African salad, abacha ncha, abacha na ugba]
summary:
  fr: Filaments de manioc dans une émulsion d’huile rouge, offerts aux visiteurs l’après-midi en pays igbo.
  en: Cassava shreds in a palm oil emulsion, offered to afternoon visitors in Igboland.
type: main
meals: [lunch]
servings: 4
minutes: 35
frequency: regional
keeps: 0
art: {vessel: calabash, plating: crown, base: noodles gold, toppings: [smoked_fish, onion purple, aubergine light_green], finish: herbs}
ingredients:
  - 300 g dried_abacha
  - 80 g ugba
  - 5 tbsp palm_oil
  - 0.5 tsp potash
  - 2 calabash_nutmeg | grillé et moulu | toasted and ground
  - 2 tbsp ground_crayfish
  - 1 scotch_bonnet optional | pilé | pounded
  - 150 g smoked_fish | sans arêtes | boned
  - 2 african_aubergine optional
  - 1 red_onion
  - salt
steps:
  - fr: Couvrez l’abacha d’eau bouillante et laissez-le s’assouplir 10 min, puis rincez-le et égouttez-le bien. Faites bouillir l’ugba 5 min et égouttez-le aussi.
    en: Cover the abacha with boiling water and let it soften for 10 min, then rinse and drain it well. Boil the ugba for 5 min and drain that too.
  - fr: Dissolvez la potasse dans un peu d’eau tiède et versez le liquide clair dans l’huile de palme en tournant, jusqu’à obtenir une crème jaune et épaisse.
    en: Dissolve the potash in a little warm water and stir the clear liquid into the palm oil, to a thick yellow paste.
  - fr: Ajoutez le pèbè, la poudre de crevettes, le piment et du sel, puis enrobez-en l’abacha et l’ugba.
    en: Add the calabash nutmeg, ground crayfish, Scotch bonnet and salt, then coat the abacha and ugba in it.
  - fr: Réchauffez le poisson fumé 5 min à la poêle et posez-le dessus, avec l’oignon en anneaux et les aubergines africaines en lamelles.
    en: Heat the smoked fish in a pan for 5 min and set it on top, with the onion in rings and the African aubergines in slivers.
