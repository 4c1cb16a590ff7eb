title: {fr: Maraq digaag, en: Maraq digaag}
aliases: [ragoût de poulet somalien, Somali chicken stew]
summary:
  fr: Poulet et légumes dans une sauce tomate légère à la coriandre, versée dans un puits de soor.
  en: Chicken and vegetables in a light tomato and coriander gravy, poured into a well of soor.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 3
goes_with: [so-basbaas]
starch: {side: so-soor-nature, dish: {fr: Maraq digaag, en: Maraq digaag}, alternatives: [mu-riz-blanc, so-kimis]}
art: {vessel: enamel, plating: beside, base: mash cream, sauce: chunky orange, toppings: [drumstick, carrot, potato]}
ingredients:
  - 800 g chicken | en morceaux, sans la peau | jointed and skinned
  - 1 onion | haché | chopped
  - 3 tomato | mixées | blended
  - 2 carrot | en tronçons | in chunks
  - 1 potato | en cubes | cubed
  - 1 tbsp xawaash
  - 4 clove garlic
  - 0.5 bunch fresh_coriander
  - 2 tbsp vegetable_oil
  - 500 ml water
  - 300 g maize_grits for_starch
  - salt
steps:
  - fr: Retournez le poulet 8 min dans l’huile avec l’oignon et le xawaash.
    en: Turn the chicken in the oil for 8 min with the onion and xawaash.
  - fr: Ajoutez les tomates, les carottes, la pomme de terre, l’eau et du sel. Laissez mijoter 35 min, jusqu’à ce que la chair se retire de l’os.
    en: Add the tomatoes, carrots, potato, water and salt. Simmer for 35 min, until the flesh draws back from the bone.
  - fr: Pendant ce temps, cuisez la semoule de maïs 25 min à feu doux dans trois fois son volume d’eau salée, en remuant souvent.
    en: Meanwhile, cook the maize grits gently for 25 min in three times their volume of salted water, stirring often.
    for_starch: true
  - fr: Pilez l’ail et la coriandre et donnez-leur 3 min dans la sauce.
    en: Pound the garlic and coriander and simmer them for 3 min in the gravy.
  - fr: Versez au creux du soor.
    en: Ladle into the soor.
    for_starch: true
