title: {fr: Babbouche, en: Babbouche snail broth}
aliases: [ghlal, boubouch, escargots à la marocaine, ببوش, غلالة]
summary:
  fr: Petits escargots dans un bouillon brun aux herbes, vendus au bol sur les places les soirs d’hiver.
  en: Little snails in a dark herbal broth, sold by the bowl in town squares on winter nights.
type: snack
servings: 6
minutes: 130
frequency: sometimes
keeps: 1
art: {vessel: bowl, plating: pool, sauce: clear brown, toppings: [snail]}
ingredients:
  - 1 kg snails | petits, d’élevage, déjà jeûnés | small, farmed and already purged
  - 4 tbsp vinegar
  - 1 tbsp aniseed
  - 2 tsp caraway
  - 1 tbsp thyme
  - 2 tsp ras_el_hanout
  - 2 dried_chilli optional
  - 4 sprig mint
  - 1 orange | le zeste seulement | peel only
  - 2 l water
  - salt
steps:
  - fr: Brassez les escargots avec le vinaigre et du sel, puis rincez-les jusqu’à ce qu’ils ne moussent plus. Jetez ceux qui sont morts ou cassés.
    en: Rub the snails with the vinegar and salt, then rinse until they stop foaming. Discard any dead or broken ones.
  - fr: Faites-les bouillir 10 min dans une première eau et égouttez.
    en: Boil them for 10 min in plain water and drain.
  - fr: Nouez dans un linge l’anis, le carvi, le thym, la menthe, les piments et le zeste d’orange. Mettez ce sachet dans l’eau mesurée avec le ras el-hanout et les escargots.
    en: Tie the aniseed, caraway, thyme, mint, chillies and orange peel in a cloth. Put the bundle in the measured water with the ras el hanout and snails.
  - fr: Laissez frémir 1 h 30 et salez. Tirez la chair avec une pique, puis buvez le bouillon.
    en: Simmer for 1 h 30 and season. Pull out the flesh with a toothpick, then drink the broth.
