title: {fr: Couscous au lait et aux navets, en: Couscous with milk and turnips}
aliases: [seksou bel hlib, كسكس بالحليب]
summary:
  fr: Couscous paysan de printemps, sans viande, dont le bouillon de navets et de fèves est adouci de lait.
  en: A meatless farm couscous for spring, its turnip and broad bean broth softened with milk.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: regional
keeps: 2
art: {vessel: clay, plating: crown, base: couscous cream, toppings: [potato white, beans green, courgette]}
ingredients:
  - 300 g couscous
  - 4 turnip | jeunes, en quartiers | young, quartered
  - 200 g fresh_broad_beans
  - 2 courgette | en tronçons | in lengths
  - 2 onion | émincés | sliced
  - 1 tsp black_pepper
  - 0.5 tsp turmeric
  - 400 ml milk
  - 1.5 tbsp smen
  - 1 l water
  - salt
steps:
  - fr: Portez l’eau à ébullition dans le couscoussier avec les oignons, les navets, le poivre, le curcuma, du sel et la moitié du smen.
    en: Bring the water to the boil in a couscous steamer with the onions, turnips, pepper, turmeric, salt and half the smen.
  - fr: Humidifiez le couscous et laissez la vapeur le traverser 20 min. Étalez-le, arrosez-le d’eau fraîche et séparez les grains.
    en: Dampen the couscous and let the steam pass through it for 20 min. Spread it out, sprinkle with cool water and separate the grains.
  - fr: Ajoutez fèves et courgettes dans la marmite et replacez la graine au-dessus pour 20 min.
    en: Add the broad beans and courgettes to the pot and put the grains back on top for 20 min.
  - fr: Versez le lait dans le bouillon et chauffez 3 min sans laisser bouillir.
    en: Pour the milk into the broth and heat for 3 min without boiling.
  - fr: Frottez la graine du smen restant, couvrez-la de légumes et trempez-la généreusement de bouillon blanc.
    en: Rub the grains with the remaining smen, cover with the vegetables and soak generously with the white broth.
