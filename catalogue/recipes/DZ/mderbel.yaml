title: {fr: Mderbel badendjel, en: Mderbel badendjel}
aliases: [mderbel aux aubergines, مدربل بادنجال]
summary:
  fr: Agneau et aubergines frites fondus dans une sauce au carvi et au vinaigre, un plat d’été du Centre.
  en: Lamb and fried aubergines melted into a caraway and vinegar sauce, a summer dish of central Algeria.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Mderbel badendjel, en: Mderbel badendjel}, alternatives: [dz-baguette, dz-kesra-nature]}
art: {vessel: tagine, plating: pool, sauce: chunky brown, toppings: [meat, chickpeas]}
ingredients:
  - 600 g lamb | en morceaux | in pieces
  - 3 aubergine | en rondelles épaisses | thickly sliced
  - 5 clove garlic | pilées | crushed
  - 2 tsp caraway | moulu | ground
  - 0.5 tsp cinnamon
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 6 tbsp vegetable_oil
  - 1 tbsp vinegar
  - 700 ml water
  - 1 round_bread for_starch
  - salt
steps:
  - fr: Rissolez l’agneau 8 min dans un filet d’huile. Ajoutez l’ail, la cannelle, du sel et l’eau, puis laissez mijoter 1 h 10 à couvert.
    en: Brown the lamb in a little of the oil for 8 min. Add the garlic, cinnamon, salt and water, then simmer, covered, for 1 h 10.
  - fr: Pendant ce temps, faites dégorger les aubergines 30 min au sel, épongez-les et poêlez-les 4 min par face dans le reste d’huile.
    en: Meanwhile, salt the aubergines for 30 min, blot them and fry in the remaining oil for 4 min a side.
  - fr: Écrasez-les à demi et glissez-les dans la cocotte avec les pois chiches et le carvi.
    en: Half crush them and slip them into the pot with the chickpeas and caraway.
  - fr: Réduisez 10 min à feu doux et relevez de vinaigre.
    en: Reduce over low heat for 10 min and brighten with the vinegar.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
