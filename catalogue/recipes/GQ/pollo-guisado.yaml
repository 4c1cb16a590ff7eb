title: {fr: Poulet mijoté et riz, en: Pollo guisado with rice}
summary:
  fr: Des cuisses de poulet dans une sauce tomate au poivron et au laurier, le déjeuner courant des villes.
  en: Chicken thighs in a tomato sauce with sweet pepper and bay, the usual town lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Poulet mijoté, en: Pollo guisado}, alternatives: [cm-plantains-frits, cm-manioc-bouilli]}
art: {vessel: clay, plating: beside, base: rice white, sauce: chunky red, toppings: [drumstick, carrot]}
ingredients:
  - 800 g chicken_thigh
  - 4 tomato | râpées | grated
  - 1 tbsp tomato_paste
  - 1 onion
  - 1 green_pepper
  - 2 carrot
  - 3 clove garlic
  - 1 bay_leaf
  - 3 tbsp vegetable_oil
  - 350 ml water
  - 340 g rice for_starch
  - salt
steps:
  - fr: Frottez le poulet d’ail écrasé et de sel, puis saisissez-le 10 min dans l’huile, jusqu’à ce que la peau soit dorée.
    en: Rub the chicken with crushed garlic and salt, then sear it in the oil for 10 min, until the skin is golden.
  - fr: Ajoutez l’oignon et le poivron hachés, les tomates et le concentré de tomate, et laissez réduire 8 min.
    en: Put in the chopped onion and green pepper, the tomatoes and tomato purée, and let them reduce for 8 min.
  - fr: "Complétez avec les carottes en rondelles, le laurier et l’eau. Laissez mijoter 30 min à demi couvert : le jus doit être clair à l’os."
    en: Follow with the sliced carrots, bay leaf and water. Simmer half covered for 30 min; the juices must be clear at the bone.
  - fr: Pendant ce temps, cuisez le riz 18 min à l’étouffée dans une fois et demie son volume d’eau salée, pour l’arroser de sauce.
    en: Meanwhile, cook the rice under a tight lid for 18 min in one and a half times its volume of salted water, ready for the sauce.
    for_starch: true
