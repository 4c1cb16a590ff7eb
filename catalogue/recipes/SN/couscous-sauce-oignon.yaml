title: {fr: Couscous sauce oignon, en: Couscous with onion sauce}
aliases: [couscous marocain à la sénégalaise]
summary:
  fr: Semoule de blé beurrée et mouton confit aux oignons, que les Dakarois appellent « couscous marocain » et servent aux fêtes.
  en: Buttered wheat couscous with mutton stewed in onions, which Dakar calls “Moroccan couscous” and serves at parties.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 105
festive: true
frequency: sometimes
occasions: [eid_fitr, eid_adha, ceremony]
keeps: 3
freezes: true
goes_with: [sn-jus-de-gingembre, sn-bissap]
starch: {side: ma-couscous-nature, dish: {fr: Mouton sauce oignon, en: Mutton in onion sauce}, alternatives: [sn-vermicelles-nature, sn-riz-blanc, sn-pain]}
art: {vessel: enamel, plating: crown, base: couscous yellow, toppings: [meat, sausage, onion caramel, raisin]}
ingredients:
  - 900 g lamb | en morceaux | in pieces
  - 2 tbsp vegetable_oil
  - 4 clove garlic | pilé | pounded
  - 1 tsp black_pepper
  - 8 onion | émincés | sliced
  - 2 tbsp mustard
  - 2 tbsp vinegar
  - 3 merguez | en tronçons | in short lengths
  - 480 g couscous for_starch
  - 60 g raisins for_starch
  - 25 g butter for_starch
  - salt
steps:
  - fr: Faites dorer le mouton 10 min dans l’huile à feu vif. Ajoutez l’ail, le poivre, du sel et de l’eau à mi-hauteur, et braisez 40 min à couvert.
    en: Brown the lamb in the oil over high heat for 10 min. Add the garlic, pepper, salt and water to come halfway up, and braise, covered, for 40 min.
  - fr: Recouvrez des oignons mêlés de moutarde et de vinaigre. Cuisez 30 min à feu moyen en remuant de temps en temps, puis ajoutez les merguez et laissez cuire 12 min.
    en: Cover with the onions tossed in the mustard and vinegar. Cook over medium heat for 30 min, stirring occasionally, then add the merguez and cook for 12 min.
  - fr: Pendant ce temps, faites boire au couscous son volume d’eau salée, puis cuisez-le 15 min à la vapeur avec les raisins secs. Beurrez-le en le roulant entre deux fourchettes.
    en: Meanwhile, let the couscous absorb its own volume of salted water, then steam it with the raisins for 15 min. Toss the butter through with two forks.
    for_starch: true
  - fr: Étalez la semoule et déposez au centre la viande et ses oignons confits.
    en: Spread out the couscous and spoon the meat and its jammy onions into the centre.
    for_starch: true
