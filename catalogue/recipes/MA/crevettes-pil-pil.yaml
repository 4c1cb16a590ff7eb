title: {fr: Crevettes pil-pil, en: Pil-pil prawns}
aliases: [tajine de crevettes, qamroun pil-pil, قمرون بيل بيل]
summary:
  fr: Crevettes bouillonnant dans la tomate, l’ail et le piment, servies le soir à Tanger dans un poêlon de terre.
  en: Prawns bubbling in tomato, garlic and chilli, served in a clay dish on Tangier evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: regional
keeps: 1
goes_with: [ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Crevettes pil-pil, en: Pil-pil prawns}, alternatives: [dz-baguette, ci-riz-blanc]}
art: {vessel: clay, plating: pool, sauce: chunky red orange, toppings: [prawn, chilli], finish: herbs}
ingredients:
  - 750 g prawns
  - 4 tomato | râpées | grated
  - 6 clove garlic | émincé | sliced
  - 2 tsp paprika
  - 1 tsp cumin
  - 0.5 tsp chilli_powder
  - 1 bay_leaf
  - 0.5 bunch parsley | haché | chopped
  - 4 tbsp olive_oil
  - 350 g round_bread for_starch
  - salt
steps:
  - fr: Faites frémir l’ail et le laurier 1 min dans l’huile. Ajoutez tomates, paprika, cumin, piment et sel, et laissez réduire 10 min.
    en: Sizzle the garlic and bay leaf in the oil for 1 min. Add the tomatoes, paprika, cumin, chilli powder and salt, and reduce for 10 min.
  - fr: Pendant ce temps, décortiquez les crevettes et retirez leur boyau.
    en: Meanwhile, peel and devein the prawns.
  - fr: Jetez-les dans la sauce avec le persil et cuisez 4 min à feu vif, juste le temps qu’elles rosissent.
    en: Throw them into the sauce with the parsley and cook over high heat for 4 min, just until pink.
  - fr: Coupez le pain et servez-le dès que le plat arrive, encore grésillant, sur la table.
    en: Cut the bread and serve it as the dish reaches the table, still sizzling.
    for_starch: true
