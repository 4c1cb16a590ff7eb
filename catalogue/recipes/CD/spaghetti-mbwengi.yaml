title: {fr: Spaghettis au mbwengi, en: Spaghetti with mbwengi}
summary:
  fr: Des spaghettis sous une louche de niébé à la tomate, l’assiette bon marché des écoliers et des jeunes Kinois.
  en: Spaghetti under a ladle of black-eyed beans in tomato, the cheap plateful of Kinshasa’s pupils and young workers.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: beside, base: noodles, sauce: beans rust}
ingredients:
  - 220 g black_eyed_peas
  - 280 g spaghetti
  - 1 onion
  - 2 clove garlic
  - 2 tbsp tomato_paste
  - 1 bay_leaf
  - 1 pinch nutmeg
  - 4 tbsp vegetable_oil
  - 1.2 l water
  - salt
steps:
  - fr: Faites bouillir le niébé 50 min dans l’eau avec le laurier, d’abord à grand feu, puis doucement, jusqu’à ce qu’il soit moelleux.
    en: Boil the black-eyed beans for 50 min in the water with the bay leaf, fiercely at first and then gently, until soft.
  - fr: Faites roussir l’oignon et l’ail hachés 5 min dans l’huile avec le concentré de tomate et la muscade. Versez sur les haricots, salez et laissez épaissir 12 min.
    en: Fry the chopped onion and garlic in the oil for 5 min with the tomato purée and nutmeg. Tip on to the beans, season and thicken for 12 min.
  - fr: Pendant ce temps, cassez les spaghettis dans une casserole d’eau bouillante salée et cuisez-les 10 min.
    en: Meanwhile, snap the spaghetti into a pan of salted boiling water and cook it for 10 min.
  - fr: Égouttez-les dans des assiettes creuses et couvrez de mbwengi.
    en: Drain it into deep plates and cover with the mbwengi.
