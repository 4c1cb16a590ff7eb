title: {fr: Baasto iyo suugo, en: Baasto iyo suugo}
aliases: [suugo suqaar, spaghettis somaliens]
summary:
  fr: Spaghettis à la sauce de viande épicée et à la pomme de terre, le déjeuner de Mogadiscio, banane comprise.
  en: Spaghetti with spiced meat and potato sauce, Mogadishu’s lunch, banana included.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
art: {vessel: plate, plating: beside, base: noodles, sauce: minced red, toppings: [banana], finish: herbs}
ingredients:
  - 340 g spaghetti
  - 300 g minced_beef
  - 1 onion | haché | chopped
  - 1 potato | en petits dés | finely diced
  - 1 tin tinned_tomatoes
  - 1 tbsp xawaash
  - 3 clove garlic
  - 0.5 bunch fresh_coriander
  - 2 tbsp vegetable_oil
  - 2 banana
  - salt
steps:
  - fr: Faites brunir l’oignon et le bœuf haché 8 min dans l’huile avec le xawaash.
    en: Brown the onion and minced beef in the oil with the xawaash for 8 min.
  - fr: Ajoutez les tomates, la pomme de terre, du sel et un peu d’eau, et laissez mijoter 25 min à couvert.
    en: Add the tomatoes, potato, salt and a little water, and simmer with a lid for 25 min.
  - fr: Pendant ce temps, cuisez les spaghettis 10 min et pilez l’ail avec la coriandre.
    en: Meanwhile, boil the spaghetti for 10 min and pound the garlic with the coriander.
  - fr: Mêlez cette pâte à la sauce 2 min, versez sur les pâtes et coupez la banane par-dessus.
    en: Stir this paste into the sauce for 2 min, pour over the pasta and slice the banana on top.
