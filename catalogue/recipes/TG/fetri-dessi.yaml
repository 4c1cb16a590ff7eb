title: {fr: Fétri dessi, en: Fétri dessi}
aliases: [sauce gombo togolaise]
summary:
  fr: Sauce de gombo sans tomate, au bœuf, au crabe et au poisson fumé, avec une pâte de maïs fermenté.
  en: An okra sauce with no tomato, with beef, crab and smoked fish, served with a fermented maize paste.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
art: {vessel: calabash, plating: beside, base: ball white, sauce: okra green, toppings: [meat, crab, smoked_fish]}
ingredients:
  - 450 g okra | en petits dés | finely diced
  - 2 crab | nettoyés | cleaned
  - 300 g beef | en petits cubes | in small cubes
  - 120 g smoked_fish | sans arêtes | boned
  - 1 onion
  - 20 g ginger
  - 3 green_chilli
  - 2 tbsp palm_oil
  - 650 g fermented_maize_dough
  - 1.7 l water
  - salt
steps:
  - fr: Cuisez le bœuf 45 min à couvert dans la moitié de l’eau, salée, avec l’oignon et le gingembre écrasés. Ajoutez les crabes et le poisson fumé et comptez encore 15 min.
    en: Cook the beef, covered, for 45 min in half the water, salted, with the crushed onion and ginger. Add the crabs and smoked fish and allow 15 min more.
  - fr: Pendant ce temps, délayez la pâte de maïs dans le reste de l’eau, filtrez et tournez 20 min sur feu moyen, jusqu’à ce qu’elle soit lisse et épaisse. Moulez-la dans des bols mouillés.
    en: Meanwhile, mix the maize dough with the remaining water, strain and stir over medium heat for 20 min, until smooth and thick. Mould it in wet bowls.
  - fr: Ajoutez les gombos et les piments à la viande et laissez mousser 8 min à découvert, en soulevant à la louche.
    en: Add the okra and chillies to the meat and let it foam, uncovered, for 8 min, lifting with a ladle.
  - fr: Arrosez la sauce d’huile de palme et servez avec la pâte tiède.
    en: Drizzle the palm oil over the sauce and serve with the warm paste.
