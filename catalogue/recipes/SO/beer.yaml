title: {fr: Beer iyo basal, en: Beer iyo basal}
aliases: [foie aux oignons, Somali liver and onions]
summary:
  fr: Foie en petits morceaux dans un jus d’oignon et de tomate, le petit-déjeuner salé des Somaliens.
  en: Small pieces of liver in an onion and tomato gravy, the Somali savoury breakfast.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 25
frequency: everyday
occasions: [eid_adha]
keeps: 0
goes_with: [so-shaah]
same_as: dj-foie-saute
starch: {side: et-dabo, dish: {fr: Beer iyo basal, en: Beer iyo basal}, alternatives: [so-canjeero-nature, so-kimis]}
art: {vessel: enamel, plating: beside, base: loaf, sauce: onion brown, toppings: [meat dark_brown, tomato]}
ingredients:
  - 400 g beef_liver | paré, en petits dés | trimmed and finely diced
  - 2 onion | émincés | sliced
  - 2 tomato | hachées | chopped
  - 2 tsp xawaash
  - 1 green_chilli optional | émincé | sliced
  - 3 tbsp vegetable_oil
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Épongez le foie et raidissez-le 3 min dans l’huile fumante.
    en: Blot the liver and seal it in the smoking oil for 3 min.
  - fr: Couvrez-le des oignons, baissez à feu moyen et laissez-les s’affaisser 5 min.
    en: Cover it with the onions, turn down to medium and let them wilt for 5 min.
  - fr: Ajoutez les tomates, le xawaash et le piment. Cuisez 6 min, jusqu’à ce qu’un dé coupé soit brun au centre, puis salez.
    en: Add the tomatoes, xawaash and chilli. Cook for 6 min, until a cut piece is brown in the centre, then add salt.
  - fr: Servez avec les petits pains.
    en: Serve with the bread rolls.
    for_starch: true
