title: {fr: Kebda eskandarani, en: Kebda eskandarani}
aliases: [foie à l’alexandrine, Alexandrian liver, كبدة إسكندراني]
summary:
  fr: Lamelles de foie sautées à l’ail et au piment vert, le sandwich de nuit d’Alexandrie.
  en: Slivers of liver flash-fried with garlic and green chilli, Alexandria’s late-night sandwich.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
occasions: [eid_adha]
keeps: 1
goes_with: [eg-salatet-tahina]
art: {vessel: skillet, plating: beside, base: baguette, sauce: minced dark_brown, toppings: [chilli green, lime]}
ingredients:
  - 500 g beef_liver | en fines lamelles | in thin slivers
  - 8 clove garlic | hachées | chopped
  - 3 green_chilli optional | en rondelles | sliced
  - 1 green_pepper | émincé | sliced
  - 2 tsp cumin
  - 2 tbsp vinegar
  - 3 tbsp vegetable_oil
  - 2 lime
  - 4 bread_roll | longs | long
  - salt
steps:
  - fr: Mélangez le foie avec le vinaigre, le cumin et la moitié de l’ail, et attendez 10 min.
    en: Toss the liver with the vinegar, cumin and half the garlic, and wait 10 min.
  - fr: Chauffez l’huile à feu très vif, jetez-y le reste d’ail, puis le foie, et remuez 4 min.
    en: Heat the oil over very high heat, throw in the remaining garlic, then the liver, and stir for 4 min.
  - fr: Ajoutez les piments et le poivron et faites sauter 2 min. Salez seulement quand le foie n’est plus rosé.
    en: Add the chillies and pepper and toss for 2 min. Season only once the liver is no longer pink.
  - fr: Remplissez les petits pains, jus compris, et arrosez de citron vert.
    en: Fill the bread rolls, juices and all, and sprinkle with lime.
