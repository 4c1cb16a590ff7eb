title: {fr: Tilapia wet fry, en: Tilapia wet fry}
aliases: [ngege, samaki wet fry]
summary:
  fr: Tilapia frit puis baigné de sauce tomate, comme dans les guinguettes du lac à Kisumu.
  en: Tilapia fried, then bathed in tomato sauce, as in the lakeside shacks of Kisumu.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
festive: true
frequency: sometimes
keeps: 1
goes_with: [ke-terere, ke-kachumbari]
starch: {side: ke-ugali, dish: {fr: Tilapia wet fry, en: Tilapia wet fry}, alternatives: [ke-ugali-wa-wimbi, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: chunky red, toppings: [fish], finish: herbs}
ingredients:
  - 1.3 kg tilapia | écaillés et vidés | scaled and gutted
  - 500 ml vegetable_oil for_frying
  - 2 red_onion | hachés | chopped
  - 3 clove garlic | pilé | crushed
  - 5 tomato | hachées | chopped
  - 150 ml water
  - 850 ml water for_starch | pour l’ugali | for the ugali
  - 340 g maize_flour for_starch
  - 0.5 bunch fresh_coriander
  - salt
steps:
  - fr: Incisez, salez et séchez bien les tilapias. Faites-les frire dans l’huile 5 min par face et par fournée, jusqu’à ce que la peau soit rigide.
    en: Slash, salt and thoroughly dry the tilapia. Fry in the oil for 5 min on each side per batch, until the skin is rigid.
  - fr: Dans un peu de cette huile, cuisez les oignons, l’ail et les tomates 10 min, puis détendez avec l’eau et salez.
    en: In a little of that oil, cook the onions, garlic and tomatoes for 10 min, then loosen with the water and season.
  - fr: Faites bouillir l’eau, battez-y la farine de maïs et laissez cet ugali se raffermir 12 min à feu doux.
    en: Boil the water, beat in the maize flour and let this ugali firm up over low heat for 12 min.
    for_starch: true
  - fr: Couchez les poissons dans la sauce, arrosez-les 4 min et couvrez-les de coriandre hachée.
    en: Lay the fish in the sauce, baste for 4 min and cover with chopped coriander.
