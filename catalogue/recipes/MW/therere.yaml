title: {fr: Therere, en: Therere}
aliases: [thelele]
summary:
  fr: Gombos et feuilles de haricot en sauce glissante, servis en petit bol pour faire passer le nsima.
  en: Okra and bean leaves in a slippery relish, served in a small bowl to help the nsima down.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: bowl, plating: pool, sauce: okra dark_green, toppings: [okra]}
ingredients:
  - 250 ml water
  - 1 pinch bicarbonate
  - 150 g cowpea_leaves | jeunes, hachées | young, chopped
  - 300 g okra | émincés | sliced
  - 1 tomato | hachée | chopped
  - salt
steps:
  - fr: Faites bouillir l’eau avec le bicarbonate et plongez-y les feuilles de niébé 8 min.
    en: Boil the water with the bicarbonate and drop in the cowpea leaves for 8 min.
  - fr: Ajoutez les gombos, la tomate et du sel, et cuisez 9 min, jusqu’à ce que les graines rosissent.
    en: Add the okra, tomato and salt, and cook for 9 min, until the seeds turn pink.
  - fr: Faites rouler un fouet entre vos paumes dans la casserole pour lier le tout.
    en: Twirl a whisk between your palms in the pan to bring it all together.
