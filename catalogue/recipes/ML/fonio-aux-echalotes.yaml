title: {fr: Fonio aux échalotes dogon, en: Fonio with Dogon shallots}
summary:
  fr: Les échalotes des jardins de Bandiagara confites entières, sur du fonio, au moment de la récolte.
  en: Shallots from the gardens of Bandiagara, cooked whole until sweet and served on fonio at harvest time.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
art: {vessel: clay, plating: beside, base: couscous beige, sauce: onion brown, toppings: [onion purple, chilli]}
ingredients:
  - 600 g shallot | pelées | peeled
  - 3 tbsp vegetable_oil
  - 1 tomato | écrasée | crushed
  - 1 tbsp soumbala
  - 2 dried_chilli
  - 290 g fonio
  - salt
steps:
  - fr: Roulez les échalotes entières dans l’huile 12 min à feu moyen, jusqu’à ce qu’elles soient tachées de brun.
    en: Roll the whole shallots in the oil over medium heat for 12 min, until blotched with brown.
  - fr: Ajoutez la tomate, le soumbala, les piments, du sel et de l’eau à hauteur. Laissez confire 28 min à demi couvert.
    en: Add the tomato, locust beans, chillies, salt and water to cover. Cook half covered for 28 min.
  - fr: Pendant ce temps, passez le fonio lavé 12 min à la vapeur, arrosez-le de la moitié de son volume d’eau et recommencez 12 min.
    en: Meanwhile, steam the washed fonio for 12 min, sprinkle it with half its volume of water and steam for another 12 min.
  - fr: Servez les échalotes et leur jus sirupeux sur le grain.
    en: Serve the shallots and their syrupy juices over the grain.
