title: {fr: Mahchi cromb, en: Mahshi cromb}
aliases: [mahshi koronb, chou farci égyptien, محشي كرنب]
summary:
  fr: Doigts de chou farcis de riz aux herbes, roulés par marmites entières les vendredis d’hiver.
  en: Fingers of cabbage filled with herbed rice, rolled by the potful on winter Fridays.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 160
frequency: everyday
occasions: [friday, iftar]
keeps: 1
freezes: true
goes_with: [eg-salata-baladi]
art: {vessel: enamel, plating: pile, toppings: [roll khaki, lime]}
ingredients:
  - 1.8 kg cabbage
  - 500 g short_grain_rice | rincé | rinsed
  - 2 onion | hachés | chopped
  - 6 tomato | mixées | blended
  - 2 tbsp tomato_paste
  - 1 bunch dill | haché | chopped
  - 1 bunch parsley | haché | chopped
  - 1 bunch fresh_coriander | hachée | chopped
  - 2 tsp cumin
  - 5 tbsp ghee
  - 2 tsp salt | pour la farce | for the filling
  - salt
steps:
  - fr: Faites fondre les oignons 6 min dans le ghee, puis cuisez 12 min avec les tomates et le concentré. Hors du feu, ajoutez le riz cru, l’aneth, le persil, la coriandre et le sel mesuré.
    en: Soften the onions in the ghee for 6 min, then cook for 12 min with the tomatoes and tomato purée. Off the heat, add the raw rice, dill, parsley, coriander and measured salt.
  - fr: Assouplissez les feuilles de chou 3 min dans de l’eau bouillante au cumin. Ôtez les côtes et taillez des morceaux grands comme la paume.
    en: Soften the cabbage leaves for 3 min in boiling water with the cumin. Cut out the ribs and trim into palm-sized pieces.
  - fr: Roulez chacun sur un trait de farce, extrémités ouvertes, et serrez-les dans une marmite tapissée des côtes.
    en: Roll each round a line of filling, ends open, and pack into a pot lined with the ribs.
  - fr: Versez de l’eau chaude salée jusque sous la dernière couche. Faites bouillir, couvrez et cuisez 45 min à feu doux.
    en: Pour in hot salted water to just below the top layer. Bring to the boil, cover and cook over low heat for 45 min.
  - fr: Goûtez le riz, laissez reposer 10 min et retournez sur un plateau.
    en: Taste the rice, rest for 10 min and invert onto a tray.
