title: {fr: Mabawa et bananes grillées, en: Mabawa chicken wings}
aliases: [mabawa]
summary:
  fr: Ailes de poulet marinées et bananes vertes sur la braise, le dîner des grillades de bord de route.
  en: Marinated chicken wings and green bananas over embers, dinner from the roadside grills.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
occasions: [iftar]
keeps: 1
goes_with: [km-poutou]
art: {vessel: leaf, plating: pile, sauce: smooth red, toppings: [drumstick caramel, whole_plantain gold, lime]}
ingredients:
  - 1 kg chicken_wings
  - 8 green_banana
  - 4 clove garlic
  - 20 g ginger
  - 1 tsp turmeric
  - 2 lime
  - 2 tomato
  - 2 bird_chilli optional
  - 2 tbsp vegetable_oil
  - 1 tsp salt
steps:
  - fr: Écrasez l’ail et le gingembre avec le curcuma, le sel, l’huile et la moitié du jus des citrons verts. Laissez-y les ailes de poulet 30 min.
    en: Crush the garlic and ginger with the turmeric, salt, oil and half the lime juice. Leave the chicken wings in it for 30 min.
  - fr: Pendant ce temps, pilez les tomates et les piments avec le reste du jus, et épluchez les bananes vertes.
    en: Meanwhile, pound the tomatoes and chillies with the remaining juice, and peel the green bananas.
  - fr: Grillez les ailes et les bananes 28 min sur des braises modérées en les tournant, jusqu’à ce que le jus du poulet soit clair et les bananes tendres.
    en: Grill the wings and bananas over moderate embers for 28 min, turning, until the chicken juices run clear and the bananas are tender.
  - fr: Mangez avec les doigts, en trempant dans la sauce.
    en: Eat with your fingers, dipping into the sauce.
