title: {fr: Poisson au lait de coco, en: Malagasy coconut fish}
aliases: [trondro sy voanio]
summary:
  fr: Darnes de thazard pochées dans un lait de coco au curcuma, le déjeuner des villages de pêcheurs.
  en: Kingfish steaks poached in turmeric coconut milk, the lunch of fishing villages.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: regional
keeps: 2
freezes: true
goes_with: [mg-lasary-manga]
starch: {side: mg-vary-fotsy, dish: {fr: Poisson au lait de coco, en: Malagasy coconut fish}, alternatives: [cm-manioc-bouilli]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy yellow, toppings: [fish_steak, lime]}
ingredients:
  - 650 g kingfish | en darnes | in steaks
  - 300 ml coconut_milk
  - 2 tomato
  - 1 onion
  - 3 clove garlic
  - 0.5 tsp turmeric
  - 1 lime
  - 300 g rice for_starch
  - salt
steps:
  - fr: Arrosez le thazard du jus de citron vert et salez-le.
    en: Sprinkle the kingfish with the lime juice and salt it.
  - fr: Faites bouillir 7 min le tiers du lait de coco avec l’oignon, les tomates et l’ail hachés et le curcuma, jusqu’à ce qu’il tranche.
    en: Boil a third of the coconut milk for 7 min with the chopped onion, tomatoes and garlic and the turmeric, until it splits.
  - fr: Ajoutez le reste du lait de coco et le poisson et laissez frémir 10 min, en le retournant une fois.
    en: Add the rest of the coconut milk and the fish and simmer for 10 min, turning it once.
  - fr: Pendant ce temps, faites bouillir le riz 14 min et égouttez-le pour le servir dessous.
    en: Meanwhile, boil the rice for 14 min and drain it to serve underneath.
    for_starch: true
