title: {fr: Omugoyo, en: Omugoyo}
aliases: [mugoyo]
summary:
  fr: Patates douces et haricots pilés en un pain que l’on tranche, chaud le soir ou froid le lendemain.
  en: Sweet potatoes and beans pounded into a loaf and sliced, hot at night or cold the next day.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 120
frequency: sometimes
keeps: 2
advance:
  hours: 8
  fr: Réhydratez les haricots rouges dans une bassine d’eau.
  en: Rehydrate the kidney beans in a basin of water.
art: {vessel: leaf, plating: crown, base: mash tan, toppings: [beans crimson]}
ingredients:
  - 220 g kidney_beans
  - 1 kg sweet_potato | pelées, en morceaux | peeled and cut up
  - 1 banana_leaf
  - salt
steps:
  - fr: Dans une eau renouvelée, faites bouillir les haricots à plein feu 10 min, puis à feu doux 45 min.
    en: In a change of water, boil the beans hard for 10 min, then gently for 45 min.
  - fr: Ajoutez les patates douces et du sel, et cuisez 25 min, jusqu’à ce que la marmite soit presque sèche.
    en: Add the sweet potatoes and salt, and cook for 25 min, until the pot is nearly dry.
  - fr: Pilez en masse compacte, emballez dans la feuille de bananier et passez 20 min à la vapeur. Coupez en tranches épaisses.
    en: Pound to a compact mass, wrap in the banana leaf and steam for 20 min. Cut into thick slices.
