title: {fr: Shiro wat, en: Shiro wat}
aliases: [shiro, shiro wot, shiro feses]
summary:
  fr: Sauce veloutée de farine de pois épicée, le repas de tous les jours et des jours de jeûne.
  en: A velvety sauce of spiced pea flour, the meal of ordinary days and fasting days alike.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 3
freezes: true
goes_with: [et-senig-karia]
starch: {side: et-injera-achetee, dish: {fr: Shiro wat, en: Shiro wat}, alternatives: [et-injera, et-dabo]}
art: {vessel: enamel, plating: beside, base: flatbread, sauce: smooth orange red, toppings: [chilli green]}
ingredients:
  - 2 red_onion | hachés très fin | very finely chopped
  - 3 tbsp vegetable_oil
  - 3 clove garlic | pilé | crushed
  - 800 ml water
  - 120 g shiro_powder | mitten shiro, déjà épicée | mitten shiro, ready spiced
  - 2 green_chilli optional
  - 6 injera for_starch
  - salt
steps:
  - fr: Faites suer les oignons à sec 3 min à feu moyen, puis versez l’huile, ajoutez l’ail et laissez blondir 3 min.
    en: Sweat the onions in a dry pan over medium heat for 3 min, then add the oil and garlic and let them colour for 3 min.
  - fr: Mouillez avec l’eau. Dès qu’elle frémit, jetez la poudre de shiro en pluie en fouettant.
    en: Pour in the water. As soon as it simmers, sprinkle in the shiro powder, whisking.
  - fr: "Laissez mijoter 15 min à feu doux en raclant le fond : la sauce nappe la cuillère et perd son goût cru."
    en: Let it bubble over low heat for 15 min, scraping the base, until it coats the spoon and no longer tastes raw.
  - fr: Salez et plantez-y les piments verts fendus.
    en: Season and push in the slit green chillies.
  - fr: Versez brûlant sur les injeras.
    en: Ladle piping hot over the injera.
    for_starch: true
