title: {fr: Gésiers sautés, en: Sautéed gizzards}
summary:
  fr: Gésiers attendris puis rissolés avec poivron et piment, que l’on picore le soir au maquis.
  en: Gizzards simmered tender then fried with pepper and chilli, picked at over an evening in a maquis.
type: starter
servings: 4
minutes: 70
frequency: sometimes
keeps: 2
art: {vessel: skillet, plating: pile, toppings: [meat brown, pepper green, onion]}
ingredients:
  - 500 g chicken_gizzard | nettoyés | cleaned
  - 1 bay_leaf
  - 3 clove garlic | hachées | chopped
  - 1 onion | en carrés | in squares
  - 1 green_pepper | en carrés | in squares
  - 1 tsp chilli_powder optional
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Couvrez les gésiers d’eau salée, ajoutez le laurier et laissez frémir 50 min.
    en: Cover the gizzards with salted water, add the bay leaf and simmer for 50 min.
  - fr: Égouttez-les, coupez-les en deux et rissolez-les 6 min dans l’huile à feu vif.
    en: Drain, halve and fry them in the oil over high heat for 6 min.
  - fr: "Ajoutez l’ail, l’oignon, le poivron et le piment et faites sauter 4 min : les légumes restent croquants. Servez avec des piques."
    en: "Add the garlic, onion, green pepper and chilli powder and toss for 4 min: the vegetables stay crunchy. Serve with cocktail sticks."
