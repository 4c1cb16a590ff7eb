title: {fr: Thiéré bassi salté, en: Thiere bassi salte}
aliases: [cere baase salte, couscous de Tamkharit, thiéré Tamkharit]
summary:
  fr: Couscous de mil au mouton, aux boulettes, aux haricots blancs et aux raisins, le grand dîner de la Tamkharit.
  en: Millet couscous with mutton, meatballs, white beans and raisins, the great dinner of Tamkharit night.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 145
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
goes_with: [sn-soow]
art: {vessel: enamel, plating: crown, base: couscous tan, toppings: [meat, cabbage, carrot, raisin]}
ingredients:
  - 750 g lamb | en morceaux | in pieces
  - 250 g minced_lamb
  - 0.5 tsp black_pepper
  - 0.5 tsp salt | pour les boulettes | for the meatballs
  - 4 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 1 leek | émincé | sliced
  - 3 clove garlic
  - 140 g tomato_paste
  - 3 carrot
  - 350 g cabbage
  - 1 sweet_potato | pelée | peeled
  - 600 g millet_couscous
  - 1 tbsp baobab_leaf_powder
  - 30 g butter
  - 1 tin tinned_white_beans | égouttés | drained
  - 60 g raisins optional
  - 60 g dates optional | dénoyautées, en morceaux | stoned and chopped
  - salt
steps:
  - fr: Dorez le mouton 10 min dans l’huile à feu vif. Ajoutez les oignons, le poireau, les deux tiers de l’ail écrasé et le concentré de tomate et faites revenir 6 min.
    en: Brown the lamb in the oil over high heat for 10 min. Add the onions, leek, two thirds of the crushed garlic and the tomato purée and fry for 6 min.
  - fr: Salez, couvrez très largement d’eau, car le mil boit beaucoup, et mijotez 50 min. Ajoutez les carottes, le chou et la patate douce en gros morceaux, et laissez cuire 30 min.
    en: Season, cover with plenty of water, as millet is thirsty, and simmer for 50 min. Add the carrots, cabbage and sweet potato in large pieces, and cook for 30 min.
  - fr: Pendant ce temps, mouillez le couscous de mil de son volume d’eau chaude, laissez-le gonfler 10 min et passez-le 15 min à la vapeur avec les raisins secs, les dattes et les haricots blancs.
    en: Meanwhile, wet the millet couscous with its own volume of hot water, let it swell for 10 min and steam it for 15 min with the raisins, dates and white beans.
  - fr: Pétrissez l’agneau haché avec le reste de l’ail, le poivre et le sel mesuré. Roulez des boulettes de 3 cm et pochez-les 15 min dans la sauce, jusqu’à ce qu’elles soient cuites à cœur.
    en: Knead the minced lamb with the remaining garlic, the pepper and the measured salt. Roll 3 cm meatballs and poach them in the sauce for 15 min, until cooked through.
  - fr: Travaillez le couscous avec le beurre, la poudre de feuilles de baobab et une louche de sauce, jusqu’à ce qu’il soit soyeux.
    en: Work the butter, baobab leaf powder and a ladle of sauce into the couscous until the grains feel silky.
  - fr: Creusez le couscous, disposez la viande et les légumes, et arrosez généreusement à table.
    en: Make a hollow in the couscous, arrange the meat and vegetables, and pour on plenty of sauce at the table.
