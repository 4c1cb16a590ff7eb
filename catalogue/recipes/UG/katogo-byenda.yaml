title: {fr: Katogo aux tripes, en: Katogo with tripe}
aliases: [katogo, katogo byenda]
summary:
  fr: Bananes vertes entières mijotées avec des tripes, le petit-déjeuner qui tient jusqu’au soir.
  en: Whole green bananas stewed with tripe, the breakfast that lasts until evening.
type: breakfast
meals: [breakfast, lunch]
servings: 4
minutes: 140
frequency: sometimes
keeps: 2
goes_with: [ke-chai]
art: {vessel: enamel, plating: pool, sauce: chunky gold, toppings: [whole_plantain yellow, meat beige, avocado]}
ingredients:
  - 500 g tripe | nettoyées, en morceaux | cleaned and cut up
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 3 tomato | hachées | chopped
  - 2 tsp curry_powder
  - 10 green_banana | pelées | peeled
  - 600 ml water
  - 1 avocado optional
  - salt
steps:
  - fr: Laissez les tripes bouillir 1 h 30 dans beaucoup d’eau, puis égouttez-les.
    en: Let the tripe boil in plenty of water for 1 h 30, then drain it.
  - fr: Faites-les revenir 8 min dans l’huile avec l’oignon, les tomates et le curry.
    en: Fry it in the oil for 8 min with the onion, tomatoes and curry powder.
  - fr: Ajoutez les bananes vertes entières, l’eau et du sel. Cuisez 30 min à couvert, jusqu’à ce qu’elles jaunissent et lient la sauce.
    en: Add the whole green bananas, the water and salt. Cook, covered, for 30 min, until they turn yellow and thicken the sauce.
  - fr: Servez fumant, avec une tranche d’avocat.
    en: Serve steaming, with a slice of avocado.
