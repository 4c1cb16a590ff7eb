title: {fr: Achard de légumes, en: Vegetable achard}
aliases: [zasar legim]
summary:
  fr: Légumes croquants à la moutarde et au curcuma, pour relever un riz ou remplir un pain.
  en: Crunchy vegetables in mustard and turmeric, to liven up rice or fill a roll.
type: side
servings: 6
minutes: 90
frequency: everyday
keeps: 7
art: {vessel: bowl, plating: pool, base: salad yellow, toppings: [carrot, green_beans, chilli green]}
ingredients:
  - 300 g cabbage
  - 2 carrot
  - 150 g green_beans
  - 3 green_chilli optional | fendus | slit
  - 1.5 tbsp mustard_seeds
  - 4 clove garlic
  - 2 tsp turmeric
  - 4 tbsp vegetable_oil
  - 2 tbsp vinegar
  - salt
steps:
  - fr: Taillez le chou, les carottes et les haricots verts en fins bâtonnets, blanchissez-les 2 min et séchez-les 30 min sur un linge.
    en: Cut the cabbage, carrots and green beans into thin sticks, blanch for 2 min and dry on a cloth for 30 min.
  - fr: Pilez les graines de moutarde avec l’ail et tiédissez-les 1 min dans l’huile avec le curcuma.
    en: Pound the mustard seeds with the garlic and warm in the oil with the turmeric for 1 min.
  - fr: Hors du feu, mélangez-y les légumes, les piments, le vinaigre et du sel. Attendez 40 min avant de goûter.
    en: Off the heat, toss in the vegetables, chillies, vinegar and salt. Wait 40 min before tasting.
