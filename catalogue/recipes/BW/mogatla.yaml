title: {fr: Mogatla, en: Mogatla}
aliases: [Botswana oxtail stew]
summary:
  fr: Queue de bœuf longuement mijotée à la tomate et à l’oignon, servie les jours de fête avec une pâte de sorgho.
  en: Oxtail stewed slowly with tomato and onion, served with stiff sorghum on special occasions.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 220
festive: true
frequency: sometimes
keeps: 3
freezes: true
starch: {side: bw-bogobe, dish: {fr: Mogatla, en: Mogatla}, alternatives: [za-stywe-pap, za-samp, za-ujeqe]}
art: {vessel: pot, plating: beside, base: mash tan, sauce: smooth rust, toppings: [meat dark_brown]}
ingredients:
  - 1.1 kg oxtail | en tronçons | jointed
  - 1 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 clove garlic | écrasées | crushed
  - 3 tomato | concassées | chopped
  - 2 tbsp tomato_paste
  - 1 stock_cube
  - 320 g sorghum_flour for_starch
  - 1 l water for_starch | pour le bogobe | for the bogobe
  - black_pepper
  - salt
steps:
  - fr: Épongez la queue de bœuf et faites-la brunir 10 min dans l’huile, à feu vif, dans une cocotte. Ajoutez l’oignon et l’ail et remuez 5 min à feu moyen.
    en: Pat the oxtail dry and brown it in the oil in a heavy pot over high heat for 10 min. Add the onion and garlic and stir over medium heat for 5 min.
  - fr: Ajoutez les tomates, le concentré de tomate, le cube et de l’eau à hauteur. Couvrez et laissez frémir 2 h 45, jusqu’à ce que la viande se détache de l’os.
    en: Add the tomatoes, tomato purée, stock cube and water to cover. Put on the lid and simmer for 2 h 45, until the meat comes away from the bone.
  - fr: Retirez le gras en surface et faites réduire 25 min à découvert, jusqu’à ce que la sauce nappe les morceaux. Ajoutez du sel et du poivre.
    en: Skim off the fat and reduce uncovered for 25 min, until the gravy coats the pieces. Add salt and black pepper.
  - fr: Pendant ce temps, faites bouillir l’eau mesurée, versez-y la farine de sorgho en fouettant et laissez épaissir 20 min à feu doux, à couvert, en remuant souvent. Servez ce bogobe sous le ragoût.
    en: Meanwhile, boil the measured water, whisk in the sorghum flour and let it thicken, covered, over low heat for 20 min, stirring often. Serve this bogobe under the stew.
    for_starch: true
