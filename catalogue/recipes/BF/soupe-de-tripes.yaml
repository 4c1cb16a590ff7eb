title: {fr: Soupe de tripes du matin, en: Morning tripe soup}
aliases: [soupe de boyaux]
summary:
  fr: Abats en bouillon pimenté, servis près des marchés à bétail et au lendemain de la Tabaski.
  en: Offal in a hot broth, served near livestock markets and on the morning after Tabaski.
type: soup
meals: [breakfast, lunch]
servings: 4
minutes: 150
frequency: sometimes
occasions: [eid_adha]
keeps: 2
freezes: true
starch: {side: sn-pain, dish: {fr: Soupe de tripes du matin, en: Morning tripe soup}, alternatives: [ci-riz-blanc]}
art: {vessel: enamel, plating: pool, sauce: clear caramel, toppings: [meat beige, chilli, bread_slice]}
ingredients:
  - 600 g tripe
  - 150 g lamb_liver
  - 1 lemon
  - 2 onion | hachés | chopped
  - 1 tbsp tomato_paste
  - 1 tbsp soumbala
  - 2 bay_leaf
  - 1 scotch_bonnet optional
  - 1.6 l water
  - 1 baguette for_starch
  - salt
steps:
  - fr: Frottez les tripes au citron, rincez-les, blanchissez-les 10 min et coupez-les en carrés.
    en: Scrub the tripe with the lemon, rinse, blanch for 10 min and cut into squares.
  - fr: Laissez-les mijoter 1 h 45 à couvert dans l’eau avec les oignons, le laurier et le concentré de tomate.
    en: Simmer it, covered, for 1 h 45 in the water with the onions, bay leaves and tomato purée.
  - fr: Ajoutez le foie en dés, le soumbala, le piment fendu et du sel, et cuisez encore 15 min.
    en: Add the diced liver, locust beans, slit Scotch bonnet and salt, and cook for 15 min more.
  - fr: Versez bouillant sur des morceaux de baguette.
    en: Pour boiling hot over pieces of baguette.
    for_starch: true
