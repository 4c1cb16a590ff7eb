title: {fr: Saniyet batates, en: Saneyet batates}
aliases: [batates bel firakh, صينية بطاطس بالفراخ]
summary:
  fr: Rondelles de pommes de terre et poulet au four dans du jus de tomate, le plat de toutes les mères égyptiennes.
  en: Potato slices and chicken baked in tomato juice, a dish that every Egyptian mother makes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: everyday
keeps: 3
goes_with: [eg-salata-baladi]
art: {vessel: enamel, plating: pool, sauce: smooth red, toppings: [potato, drumstick, pepper green, onion]}
ingredients:
  - 1.1 kg potato | en rondelles épaisses | thickly sliced
  - 800 g chicken | en morceaux | in pieces
  - 2 onion | en anneaux | in rings
  - 1 green_pepper | en anneaux | in rings
  - 6 tomato
  - 6 clove garlic
  - 2 tsp baharat
  - 1 tbsp ghee
  - salt
steps:
  - fr: Mixez les tomates avec l’ail, le baharat et du sel.
    en: Blend the tomatoes with the garlic, baharat and salt.
  - fr: Alternez les pommes de terre, les oignons et le poivron dans un plat, posez le poulet et versez le jus, complété d’eau jusqu’au niveau des légumes.
    en: Alternate the potatoes, onions and pepper in a dish, add the chicken and pour on the juice, topped up with water to the level of the vegetables.
  - fr: Parsemez de ghee, couvrez et laissez 50 min au four préchauffé à 200 °C.
    en: Dot with the ghee, cover and leave in a preheated oven at 200 °C for 50 min.
  - fr: "Terminez 25 min à découvert : la sauce doit attacher aux bords et le poulet rendre un jus clair."
    en: "Finish uncovered for 25 min: the sauce should catch at the edges and the chicken juices run clear."
