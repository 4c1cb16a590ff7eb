title: {fr: Slaphakskeentjies, en: Slaphakskeentjies}
summary:
  fr: Petits oignons entiers dans une sauce cuite à la moutarde, la salade froide des repas de Noël du Cap.
  en: Whole baby onions in a cooked mustard dressing, the cold salad of Cape Christmas lunches.
type: side
servings: 6
minutes: 95
frequency: rare
occasions: [christmas]
keeps: 3
art: {vessel: bowl, plating: pool, sauce: creamy yellow, toppings: [onion white]}
ingredients:
  - 750 g onion | grelots | pickling size
  - 2 egg
  - 3 tbsp sugar
  - 2 tsp mustard
  - 80 ml vinegar
  - 80 ml water | pour la sauce | for the dressing
  - salt
steps:
  - fr: Pelez les oignons et cuisez-les 12 min à l’eau salée, tendres mais entiers.
    en: Peel the onions and cook them in salted water for 12 min, until tender but whole.
  - fr: Fouettez les œufs, le sucre et la moutarde, puis le vinaigre et l’eau mesurée.
    en: Whisk the eggs, sugar and mustard, then the vinegar and measured water.
  - fr: Tournez 8 min au bain-marie, sans bouillir, jusqu’à ce que la sauce nappe.
    en: Stir over simmering water for 8 min, without boiling, until the dressing coats the spoon.
  - fr: Versez sur les oignons égouttés et mettez 1 h au frais.
    en: Pour over the drained onions and chill for 1 h.
