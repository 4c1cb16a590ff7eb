title: {fr: Dholl puri, en: Dholl puri}
aliases: [dal puri, dalpouri]
summary:
  fr: Galettes souples fourrées de pois cassés, roulées par paire sur des gros pois en rougaille, le déjeuner de rue de l’île.
  en: Soft split pea flatbreads, rolled in pairs round beans in tomato sauce, the island’s street lunch.
type: main
meals: [breakfast, lunch, dinner]
servings: 6
minutes: 125
frequency: sometimes
keeps: 1
goes_with: [mu-achard-legumes, mu-alouda]
art: {vessel: enamel, plating: pile, sauce: beans orange, toppings: [round_pancake yellow, chilli green]}
ingredients:
  - 200 g split_peas | jaunes | yellow
  - 380 g wheat_flour
  - 1 tsp turmeric
  - 2 tsp cumin | grillé | toasted
  - 5 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 4 tomato | concassées | chopped
  - 2 tsp curry_powder
  - 1 tin tinned_white_beans | égouttés, à défaut de gros pois | drained, in place of butter beans
  - salt
steps:
  - fr: "Faites bouillir les pois cassés 35 min avec le curcuma et du sel : ils doivent s’écraser sans être en purée. Égouttez en gardant l’eau."
    en: "Boil the split peas with the turmeric and salt for 35 min: they should crush but not be mushy. Drain, keeping the water."
  - fr: Pétrissez la farine avec assez de cette eau tiède pour une pâte tendre et laissez-la 25 min. Mixez les pois bien secs en poudre avec le cumin.
    en: Knead the flour with enough of this warm water for a soft dough and leave for 25 min. Grind the well-dried peas to a powder with the cumin.
  - fr: Pendant ce temps, cuisez l’oignon, les tomates et le curry 10 min dans un tiers de l’huile, puis 8 min avec les haricots blancs.
    en: Meanwhile, cook the onion, tomatoes and curry powder in a third of the oil for 10 min, then for 8 min with the white beans.
  - fr: Creusez de petites boules de pâte, bourrez-les de poudre de pois, refermez et abaissez à 2 mm.
    en: Hollow small balls of dough, pack with pea powder, close and roll to 2 mm.
  - fr: Cuisez 1 min par face sur une plaque huilée, sans les laisser brunir, et roulez autour des haricots.
    en: Cook on an oiled griddle for 1 min a side, without browning, and roll round the beans.
