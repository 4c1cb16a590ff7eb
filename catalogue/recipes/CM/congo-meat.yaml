title: {fr: Congo meat, en: Congo meat}
aliases: [brochettes d’escargots, nyama ngoro, slow boys]
summary:
  fr: Escargots sautés dans une sauce très pimentée et piqués en brochettes, vendus au seau dans les bars.
  en: Snails fried in a very hot sauce and threaded on sticks, sold from buckets in bars.
type: snack
servings: 4
minutes: 75
frequency: regional
keeps: 2
art: {vessel: enamel, plating: pile, toppings: [skewer dark_brown, onion, chilli]}
ingredients:
  - 600 g snails | décoquillés | shelled
  - 2 lime
  - 1 onion
  - 2 tomato
  - 20 g ginger
  - 2 country_onion
  - 2 scotch_bonnet
  - 3 tbsp vegetable_oil
  - salt
steps:
  - fr: Malaxez les escargots avec du gros sel et le jus des citrons verts, en rinçant plusieurs fois, jusqu’à ce que toute la bave soit partie.
    en: Work the snails with coarse salt and the lime juice, rinsing several times, until all the slime has gone.
  - fr: Faites-les bouillir 35 min dans une eau propre. Ils doivent être cuits à cœur et encore un peu croquants.
    en: Boil them for 35 min in clean water. They must be cooked through and still a little crunchy.
  - fr: Mixez l’oignon, les tomates, le gingembre, les graines de rondelle et les piments, salez et faites frire 8 min dans l’huile.
    en: Blend the onion, tomatoes, ginger, country onion and Scotch bonnets, season and fry in the oil for 8 min.
  - fr: Roulez-y les escargots 10 min, jusqu’à ce que la sauce soit sèche, puis enfilez-les sur des piques.
    en: Turn the snails in it for 10 min, until the sauce is dry, then thread them on sticks.
