title: {fr: Macabo malaxé, en: Porridge cocoyams}
aliases: [turning coco, porridge coco]
summary:
  fr: Macabos fondus dans leur propre sauce à l’huile rouge et aux feuilles, le plat unique des soirs au village.
  en: Cocoyams melting into their own sauce with red oil and greens, the one-pot supper of the villages.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 2
art: {vessel: pot, plating: pool, sauce: chunky gold orange, toppings: [cassava cream, leaves]}
ingredients:
  - 1.3 kg cocoyam
  - 200 g amaranth_leaves
  - 4 tbsp ground_crayfish
  - 1 onion
  - 15 g ginger
  - 2 country_onion
  - 4 tbsp palm_oil
  - salt
steps:
  - fr: Pelez les macabos, coupez-les en gros morceaux et couvrez-les juste d’eau salée. Faites bouillir 25 min.
    en: Peel the cocoyams, cut into large chunks and just cover with salted water. Boil for 25 min.
  - fr: Écrasez l’oignon, le gingembre et les graines de rondelle, et ajoutez-les avec la poudre de crevettes et l’huile de palme.
    en: Crush the onion, ginger and country onion, and add them with the ground crayfish and palm oil.
  - fr: Cuisez encore 20 min à feu moyen en retournant les morceaux, jusqu’à ce qu’ils soient tendres à cœur et le jus onctueux.
    en: Cook for 20 min more over medium heat, turning the pieces, until they are soft to the centre and the liquid is thick.
  - fr: Ajoutez l’amarante hachée et laissez cuire à couvert 4 min avant de servir.
    en: Add the chopped amaranth and cook, covered, for 4 min before serving.
