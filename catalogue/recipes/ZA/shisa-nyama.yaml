title: {fr: Shisa nyama, en: Shisa nyama}
aliases: [chisa nyama, braai]
summary:
  fr: Viandes choisies chez le boucher et grillées devant sa porte, partagées sur une planche le dimanche.
  en: Meat picked at the butcher’s and grilled outside his door, shared from one board on Sundays.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 70
festive: true
frequency: sometimes
keeps: 2
goes_with: [za-kerrienoedelslaai, za-sousboontjies, za-beetroot-salad]
starch: {side: za-stywe-pap, dish: {fr: Shisa nyama, en: Shisa nyama}, alternatives: [za-uphuthu, za-ujeqe]}
art: {vessel: board, plating: beside, base: ball white, toppings: [chop, sausage, tomato]}
ingredients:
  - 6 lamb_chops
  - 450 g beef_steak
  - 400 g boerewors
  - 1 tbsp paprika
  - 1 tbsp ground_coriander
  - 1 tsp garlic_powder
  - 450 g maize_flour for_starch
  - 4 tomato
  - 1 onion
  - 2 green_chilli optional
  - salt
steps:
  - fr: Frottez les côtelettes et le steak de paprika, de coriandre, d’ail en poudre et de sel. Allumez le feu et laissez-le tomber en braises, 40 min.
    en: Rub the lamb chops and steak with the paprika, coriander, garlic powder and salt. Light the fire and let it burn down to coals, 40 min.
  - fr: Pendant ce temps, cuisez la farine de maïs 30 min dans une fois et demie son volume d’eau, en un pap assez ferme pour être pris à la main.
    en: Meanwhile, cook the maize flour for 30 min in one and a half times its volume of water, to a pap firm enough to pick up.
    for_starch: true
  - fr: Grillez la boerewors 14 min, en ajoutant les autres viandes à mi-cuisson, jusqu’à ce que le gras soit bien saisi.
    en: Grill the boerewors for 14 min, adding the other meats halfway, until the fat is well charred.
  - fr: Tranchez les viandes sur une planche et servez avec les tomates, l’oignon et les piments hachés en salade.
    en: Slice the meats onto a board and serve with a salad of the chopped tomatoes, onion and chillies.
