title: {fr: Carapau frito, en: Carapau frito}
aliases: [peixe frito com xima]
summary:
  fr: Chinchard frit à l’ail et au citron, avec sauce tomate et xima, le poisson que les familles des villes peuvent s’offrir.
  en: Horse mackerel fried with garlic and lemon, with tomato gravy and xima, the fish that town families can afford.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 1
goes_with: [mz-salada]
starch: {side: mz-xima, dish: {fr: Carapau frito, en: Carapau frito}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: onion red, toppings: [fish, lime yellow]}
ingredients:
  - 800 g mackerel | petits, vidés, ou chinchards | small, gutted, or horse mackerel
  - 4 clove garlic | pilé | crushed
  - 1 lemon
  - 1 tsp salt
  - 5 tbsp vegetable_oil
  - 2 onion | en demi-lunes | in half-moons
  - 3 tomato | concassées | chopped
  - 1.1 l water for_starch | pour la xima | for the xima
  - 320 g maize_flour for_starch
steps:
  - fr: Entaillez les maquereaux et laissez-les 15 min avec l’ail, le jus du citron et le sel.
    en: Gash the mackerel and leave them for 15 min with the garlic, lemon juice and salt.
  - fr: Pendant ce temps, faites bouillir l’eau avec la moitié de la farine de maïs 12 min, ajoutez l’autre moitié en battant et gardez la xima sur feu très doux.
    en: Meanwhile, boil the water with half the maize flour for 12 min, beat in the other half and keep the xima over very low heat.
    for_starch: true
  - fr: Essuyez les poissons et poêlez-les dans l’huile 5 min par face, jusqu’à ce que la peau craque. Posez-les sur le plat.
    en: Wipe the fish and pan-fry them in the oil for 5 min a side, until the skin crackles. Lay them on the serving dish.
  - fr: Jetez la moitié de l’huile, faites fondre les oignons et les tomates 10 min dans le reste et versez autour des poissons.
    en: Pour off half the oil, soften the onions and tomatoes in the rest for 10 min and spoon around the fish.
