title: {fr: Chausson à la viande ghanéen, en: Ghana meat pie}
summary:
  fr: Pâte sablée épaisse et farce sèche au corned-beef, le chausson des réceptions et des sorties d’église.
  en: Thick short pastry round a dry corned beef filling, the pie of receptions and after-church gatherings.
type: snack
servings: 8
minutes: 80
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
art: {vessel: plate, plating: pile, toppings: [turnover gold]}
ingredients:
  - 400 g wheat_flour
  - 190 g margarine | froide | cold
  - 0.5 tsp nutmeg
  - 80 ml water
  - 220 g corned_beef
  - 1 onion | haché | chopped
  - 0.5 green_pepper | haché | chopped
  - 0.5 tsp chilli_powder optional
  - 1 egg
steps:
  - fr: Coupez la margarine dans la farine et la muscade, liez avec l’eau et réfrigérez 25 min.
    en: Cut the margarine into the flour and nutmeg, bind with the water and chill for 25 min.
  - fr: Pendant ce temps, cuisez le corned-beef 6 min avec l’oignon, le poivron et le piment, et laissez refroidir.
    en: Meanwhile, cook the corned beef for 6 min with the onion, green pepper and chilli powder, and let it cool.
  - fr: Étalez des disques de la taille d’une soucoupe, farcissez, pliez et scellez à la fourchette.
    en: Roll out saucer-sized discs, fill, fold and seal with a fork.
  - fr: Piquez, dorez à l’œuf battu et cuisez 28 min au four préchauffé à 185 °C.
    en: Prick, glaze with the beaten egg and bake in a preheated oven at 185 °C for 28 min.
