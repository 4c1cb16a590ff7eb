title: {fr: Haricots-mayonnaise du matin, en: Morning beans with mayonnaise}
summary:
  fr: Une assiette de haricots, d’oignon cru et de mayonnaise, mangée avec du pain dans les gargotes. Les haricots en boîte font gagner du temps.
  en: A plate of beans, raw onion and mayonnaise, eaten with bread at street stalls. Tinned beans save time here.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 20
frequency: everyday
keeps: 2
goes_with: [sn-kinkeliba]
starch: {side: sn-pain, dish: {fr: Haricots-mayonnaise du matin, en: Morning beans with mayonnaise}, alternatives: [et-dabo]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: beans orange, toppings: [onion]}
ingredients:
  - 2 tin tinned_white_beans | rincés | rinsed
  - 1 onion | émincé | sliced
  - 1 tbsp vegetable_oil
  - 2 tomato | râpées | grated
  - 2 pinch black_pepper
  - 2 tbsp mayonnaise
  - 1 baguette for_starch
  - salt
steps:
  - fr: Faites frire la moitié de l’oignon et les tomates 5 min dans l’huile.
    en: Fry half the onion and the tomatoes in the oil for 5 min.
  - fr: Ajoutez les haricots blancs, le poivre, du sel et un fond d’eau, et laissez-les s’imprégner 8 min à feu doux.
    en: Add the white beans, pepper, salt and a splash of water, and let them take up the flavour on low heat for 8 min.
  - fr: Servez avec le reste d’oignon cru et une cuillerée de mayonnaise.
    en: Serve with the remaining raw onion and a spoonful of mayonnaise.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
