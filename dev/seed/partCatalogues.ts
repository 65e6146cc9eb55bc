const HEADER = 'sku;name;brand;category;fits;qty;reorderLevel;price;cost;condition';

export const RETAILER_PARTS_CSV = `${HEADER}
04465-42160;Brake pad set, front;Akebono;brakes;Toyota RAV4 2006–2018;34;8;32000;24000
43512-42100;Brake disc, front;Brembo;brakes;Toyota RAV4 2013–2018;9;2;58000;44000
BF-DOT4-1L;Brake fluid DOT 4, 1 L;Castrol;fluids;;48;10;6000;4200
90915-YZZE1;Oil filter, Toyota;Denso;filters;Toyota Corolla, Vitz, RAV4;26;10;5000;3300
17801-22020;Air filter, Corolla;Denso;filters;Toyota Corolla 2001–2008;31;6;7500;5000
EO-5W30-4L;Engine oil 5W-30, 4 L;Total;fluids;;60;12;33000;27500
KYB-349024;Shock absorber, rear;KYB;suspension;Toyota RAV4 2006–2012;4;2;39000;30000
K16R-U11;Spark plug;Denso;engine;Toyota Corolla, Carina E;120;24;3500;2100
BAT-60AH;Battery 60 Ah;Exide;electrical;Toyota Corolla, RAV4, Suzuki Vitara;11;3;104000;86000
CK-HIACE-5L;Clutch kit;Aisin;transmission;Toyota Hiace 2005–2015;5;1;142000;115000
WB-22;Wiper blade 22";Bosch;body;;40;10;3500;2000
TY-195-65-15;Tyre 195/65 R15;Linglong;tyres;Toyota Corolla;22;8;68000;55000
CH-428-HLX;Chain kit;TVS;transmission;TVS HLX 125, Victor;18;5;15000;11000
27060-21030;Alternator;Denso;electrical;Toyota Vitz, Corolla;2;0;85000;50000;used`;

export const COMPETITOR_PARTS_CSV = `${HEADER}
04465-42160;Front brake pads;Bosch;brakes;Toyota RAV4;6;2;29500;22000
90915-YZZE1;Oil filter;Toyota;filters;Toyota Corolla, Yaris;55;10;5500;3600
BF-DOT4-1L;Brake fluid DOT 4;Total;fluids;;14;4;6500;4400
BS-BOXER;Brake shoes;Bajaj;brakes;Bajaj Boxer 100, 150;0;5;4000;2500
81130-42590;Headlight, right;Toyota;body;Toyota RAV4 2013–2015;1;0;140000;90000;used`;

export const GARAGE_PARTS_CSV = `${HEADER}
17801-22020;Air filter, Corolla;Denso;filters;Toyota Corolla 2001–2008;8;3;9000;7500
BF-DOT4-1L;Brake fluid DOT 4, 1 L;Castrol;fluids;;2;4;7500;6000
04465-42160;Brake pad set, front;Akebono;brakes;Toyota RAV4 2006–2018;2;2;38000;32000
EO-5W30-4L;Engine oil 5W-30, 4 L;Total;fluids;;12;6;38000;33000
90915-YZZE1;Oil filter, Toyota;Denso;filters;Toyota Corolla, Vitz, RAV4;3;5;6000;5000
WB-22;Wiper blade 22";Bosch;body;;0;2;4500;3500
K16R-U11;Spark plug;Denso;engine;Toyota Corolla, Carina E;1;0;4500;3500
CL-RED-5L;Coolant, 5 L;Total;fluids;;7;2;16000;12000`;
