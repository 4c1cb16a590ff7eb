title: {fr: Khorchef en sauce blanche, en: Khorchef in white sauce}
aliases: [marqat khorchef, cardons à l’algéroise, خرشف]
summary:
  fr: Cardons et agneau dans un bouillon lié à l’œuf et au citron, un ragoût des mois froids.
  en: Cardoons and lamb in a broth bound with egg and lemon, a stew for the cold months.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: sometimes
keeps: 2
starch: {side: ma-pain-rond, dish: {fr: Khorchef en sauce blanche, en: Khorchef in white sauce}, alternatives: [dz-baguette, dz-kesra-nature]}
art: {vessel: enamel, plating: pool, sauce: creamy yellow, toppings: [green_beans khaki, meat, chickpeas]}
ingredients:
  - 500 g lamb | en morceaux | in pieces
  - 1 kg cardoon
  - 1 onion | haché | chopped
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 1 tbsp vegetable_oil
  - 0.5 tsp black_pepper
  - 1 egg | jaune seul | yolk only
  - 1 lemon
  - 900 ml water
  - 1 round_bread for_starch
  - salt
steps:
  - fr: Effilez les côtes de cardon, coupez-les en bâtons et blanchissez-les 15 min avec la moitié du citron pour ôter l’amertume.
    en: String the cardoon ribs, cut into sticks and blanch for 15 min with half the lemon to remove the bitterness.
  - fr: Faites prendre couleur à l’agneau et à l’oignon 8 min dans l’huile, avec le poivre et du sel.
    en: Let the lamb and onion take colour in the oil for 8 min, with the pepper and salt.
  - fr: Ajoutez eau, cardons et pois chiches. Comptez 1 h 10 à couvert, jusqu’à ce que les côtes ne résistent plus.
    en: Add the water, cardoons and chickpeas. Allow 1 h 10, covered, until the ribs offer no resistance.
  - fr: Battez le jaune d’œuf avec le jus du citron restant et mêlez-le à la sauce 2 min, sans bouillir.
    en: Beat the egg yolk with the juice of the remaining lemon and stir into the sauce for 2 min without boiling.
  - fr: Prévoyez le pain pour finir le bouillon.
    en: Have the bread ready for finishing the broth.
    for_starch: true
