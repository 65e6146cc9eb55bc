export interface SimulatedVehicle {
  /** The ATDPN number: 1 to 5 are legacy protocols, and 6 to 9 are CAN. */
  protocol: number;
  /** The ECU messages for each command, in hex. Any other command gives NO DATA. */
  messages: Record<string, string[]>;
  /** The adapter disconnects when it receives this command. */
  disconnectCommand?: string;
}

const ENGINE_MESSAGES = {
  '0100': ['4100BE3FA813'],
  '0105': ['410581'],
  '010C': ['410C0C30'],
  '04': ['44'],
};

export const HEALTHY_CAR: SimulatedVehicle = {
  protocol: 6,
  messages: {
    ...ENGINE_MESSAGES,
    '0101': ['410100076500'],
    '0142': ['41423138'],
    '03': ['4300'],
    '07': ['4700'],
    '0A': ['4A00'],
    '020200': ['4202000000'],
    // JTMBD33V905012345
    '0902': ['4902014A544D4244333356393035303132333435'],
  },
};

export const FAULTY_CAN_CAR: SimulatedVehicle = {
  protocol: 6,
  messages: {
    ...HEALTHY_CAR.messages,
    '0101': ['410183076504', '410100040000'],
    '03': ['4303013303011135', '4300'],
    '07': ['47010456', '4700'],
    '0A': ['4A010133', '7F0A11'],
    '020200': ['4202000133'],
    '020400': ['42040066'],
    '020500': ['42050083'],
    '020600': ['42060088'],
    '020700': ['42070090'],
    '020C00': ['420C002134'],
    '020D00': ['420D0036'],
  },
};

export const LEGACY_CAR: SimulatedVehicle = {
  protocol: 3,
  messages: {
    ...ENGINE_MESSAGES,
    '0101': ['410181076504'],
    '03': ['43013300000000'],
    '0A': ['7F0A11'],
  },
};

/** By the name that each adapter advertises. */
export const SIMULATED_VEHICLES: Record<string, SimulatedVehicle> = {
  'OBD Healthy car': HEALTHY_CAR,
  'OBD CAN car with faults': FAULTY_CAN_CAR,
  'OBD Legacy car': LEGACY_CAR,
  'OBD Drops out': { ...FAULTY_CAN_CAR, disconnectCommand: '07' },
  'OBD Ignition off': { protocol: 0, messages: {} },
};
