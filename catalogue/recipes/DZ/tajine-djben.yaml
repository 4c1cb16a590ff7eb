title: {fr: Tajine djben, en: Tajine djben}
aliases: [tadjine el djeben, tajine jben, طاجين الجبن]
summary:
  fr: Gratin ferme de poulet, d’œufs et de fromage, coupé en parts sur les tables de ramadan d’Annaba.
  en: A firm bake of chicken, eggs and cheese, cut into portions on Ramadan tables in Annaba.
type: starter
servings: 6
minutes: 70
frequency: sometimes
occasions: [iftar]
keeps: 2
art: {vessel: clay, plating: pool, base: bake gold, toppings: [lime yellow, olive green], finish: herbs}
ingredients:
  - 300 g chicken_breast
  - 1 onion | haché | chopped
  - 20 g butter
  - 5 egg
  - 100 g hard_cheese | râpé | grated
  - 4 processed_cheese
  - 3 tbsp breadcrumbs
  - 0.5 bunch parsley | haché | chopped
  - 200 ml water
  - 0.25 tsp salt
steps:
  - fr: Cuisez le poulet 20 min à couvert avec l’oignon, l’eau, la moitié du beurre et le sel. Effilochez-le dans son jus.
    en: Cook the chicken, covered, for 20 min with the onion, water, half the butter and a little salt. Shred it into its juices.
  - fr: Battez les œufs avec le fromage fondu écrasé, le fromage râpé, la chapelure et le persil, puis ajoutez le poulet tiédi.
    en: Beat the eggs with the mashed processed cheese, grated hard cheese, breadcrumbs and parsley, then add the cooled chicken.
  - fr: Versez dans un petit plat graissé du reste de beurre et enfournez 30 min à 180 °C (four préchauffé), jusqu’à ce que le centre soit ferme.
    en: Pour into a small dish greased with the remaining butter and bake in a preheated oven at 180 °C for 30 min, until firm in the centre.
  - fr: Patientez 10 min avant de découper en losanges.
    en: Leave for 10 min before cutting into diamonds.
