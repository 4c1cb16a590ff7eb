title: {fr: Matoke de Kisii, en: Kisii matoke}
aliases: [matoke, ndizi]
summary:
  fr: Bananes vertes et pommes de terre en sauce tomate, le plat unique des collines de Kisii.
  en: Green bananas and potatoes in tomato sauce, the one-pot meal of the Kisii hills.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
art: {vessel: bowl, plating: pool, sauce: chunky orange, toppings: [whole_plantain cream, potato, avocado]}
ingredients:
  - 8 green_banana
  - 3 potato
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 3 tomato | hachées | chopped
  - 0.5 tsp turmeric
  - 450 ml water
  - 1 avocado optional
  - salt
steps:
  - fr: Huilez vos mains contre la sève, pelez les bananes vertes et les pommes de terre, et coupez-les en deux dans un saladier d’eau.
    en: Oil your hands against the sap, peel the green bananas and potatoes, and halve them into a bowl of water.
  - fr: Faites une sauce avec l’oignon, l’huile, les tomates et le curcuma, 8 min à feu moyen.
    en: Make a sauce of the onion, oil, tomatoes and turmeric, 8 min over medium heat.
  - fr: Ajoutez les morceaux égouttés, l’eau et du sel. Laissez cuire à couvert 25 min à feu doux, jusqu’à ce que leur amidon épaississe le jus.
    en: Add the drained pieces, the water and salt. Cook, covered, for 25 min over low heat, until their starch thickens the liquid.
  - fr: Servez avec l’avocat en quartiers, qui fond dans la sauce chaude.
    en: Serve with wedges of the avocado, which melts into the hot sauce.
