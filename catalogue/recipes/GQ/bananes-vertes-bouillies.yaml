title: {fr: Bananes vertes bouillies, en: Boiled green bananas}
summary:
  fr: Des bananes encore vertes, cuites dans leur peau, pour accompagner soupes et sauces à peu de frais.
  en: Bananas cooked in their skins while still green, a cheap partner for soups and sauces.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 2
art: {vessel: clay, plating: pile, toppings: [whole_plantain cream]}
ingredients:
  - 8 green_banana
  - 1.5 l water
  - 1 tsp salt
steps:
  - fr: Coupez les pointes des bananes vertes et entaillez leur peau d’un bout à l’autre.
    en: Cut the tips off the green bananas and nick each skin from end to end.
  - fr: Donnez-leur 20 min d’ébullition dans l’eau avec le sel. Quand la peau a noirci et bâille, égouttez et retirez-la.
    en: Boil them for 20 min in the water with the salt. When the skins have blackened and gape, drain and remove them.
