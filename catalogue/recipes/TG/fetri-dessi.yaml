title: {fr: Fétri dessi, en: Fétri dessi}
aliases: [sauce gombo togolaise]
summary:
  fr: Sauce de gombo sans tomate, au bœuf, au crabe et au poisson fumé, avec une pâte de maïs fermenté.
  en: An okra sauce with no tomato, with beef, crab and smoked fish, served with a fermented maize paste.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 2
freezes: true
starch: {side: tg-emakoume, dish: {fr: Fétri dessi, en: Fétri dessi}, alternatives: [tg-akoume-nature, bj-agbeli-nature]}
art: {vessel: calabash, plating: beside, base: ball white, sauce: okra green, toppings: [meat, crab, smoked_fish]}
ingredients:
  - 450 g okra | en petits dés | finely diced
  - 2 crab optional | nettoyés | cleaned
  - 300 g beef | en petits cubes | in small cubes
  - 120 g smoked_fish | sans arêtes | boned
  - 1 onion
  - 20 g ginger
  - 3 green_chilli optional
  - 2 tbsp palm_oil
  - 650 g fermented_maize_dough for_starch
  - 850 ml water | pour la sauce | for the sauce
  - 850 ml water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Cuisez le bœuf 45 min à couvert dans l’eau de la sauce, salée, avec l’oignon et le gingembre écrasés. Ajoutez les crabes et le poisson fumé et comptez encore 15 min.
    en: Cook the beef, covered, for 45 min in the water for the sauce, salted, with the crushed onion and ginger. Add the crabs and smoked fish and allow 15 min more.
  - fr: Pendant ce temps, délayez la pâte de maïs dans son eau, filtrez et tournez 20 min sur feu moyen, jusqu’à ce qu’elle soit lisse et épaisse. Moulez-la dans des bols mouillés et servez-la tiède.
    en: Meanwhile, mix the maize dough with its water, strain and stir over medium heat for 20 min, until smooth and thick. Mould it in wet bowls and serve it warm.
    for_starch: true
  - fr: Ajoutez les gombos et les piments à la viande et laissez mousser 8 min à découvert, en soulevant à la louche.
    en: Add the okra and chillies to the meat and let it foam, uncovered, for 8 min, lifting with a ladle.
  - fr: Arrosez la sauce d’huile de palme au moment de servir.
    en: Drizzle the palm oil over the sauce just before serving.
